/** Extends schema so that its name differs, ignoring case, from all records except editedRecord. */
export function buildUniqueNameSchema(schema, records, editedRecord) {
  const ownName = editedRecord?.name.toLowerCase();
  const otherNames = records.map(({ name }) => name.toLowerCase()).filter(name => name !== ownName);
  return schema.shape({
    name: schema.fields.name.test({
      name: 'unique',
      message: 'That name is already in use.',
      skipAbsent: true,
      test: name => !otherNames.includes(name.toLowerCase()),
    }),
  });
}
