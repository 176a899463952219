import { fileURLToPath } from 'node:url';
import ejs from 'ejs';

function renderView(viewName, locals) {
  const filePath = fileURLToPath(new URL(`./${viewName}.ejs`, import.meta.url));
  return ejs.renderFile(filePath, locals, { cache: true });
}

/** Sends views/<viewName>.ejs inside the layout. `locals.title` is the title and the heading. */
export async function renderPage(response, viewName, locals) {
  const content = await renderView(viewName, locals);
  response.type('html').send(await renderView('layout', { title: locals.title, content }));
}
