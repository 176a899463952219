export async function createCaptureToken(server, member, assigneeIds) {
  const { body } = await server
    .request('POST', '/capture-tokens', member)
    .send({ assigneeIds })
    .expect(201);
  return { ...body, path: `/capture/${body.token}` };
}
