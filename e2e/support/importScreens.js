import { getButton } from './leadScreens.js';

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function chooseFile(device, name, content) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return device.pickFile(getButton(device.page, 'Choose file'), file);
}
