// The target of the dynamic import. A debug build fetches that target from Metro by its path under
// mobile/, so it cannot be a file in the repository's hoisted node_modules.
export { default as xlsx } from 'xlsx/dist/xlsx.mini.min.js';
