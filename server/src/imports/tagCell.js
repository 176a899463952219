const SEPARATOR_PATTERN = /:::|[,;|]/;

/**
 * Returns a function from a cell's text to its tag names. An existing name that contains a
 * separator stays whole in a list joined by ", ", which is how Leadlark exports tags.
 */
export function createTagSplitter(existingNames) {
  const namesWithSeparators = existingNames
    .filter(name => SEPARATOR_PATTERN.test(name))
    .sort((first, second) => second.length - first.length);

  return function splitTagNames(text) {
    const wholeNames = [];
    let remainingText = `, ${text}, `;
    for (const name of namesWithSeparators) {
      if (remainingText.includes(`, ${name}, `)) {
        wholeNames.push(name);
        remainingText = remainingText.replace(`, ${name}, `, ', ');
      }
    }
    const otherNames = remainingText.split(SEPARATOR_PATTERN).map(name => name.trim());
    // Google Contacts marks its built-in groups with an asterisk.
    return [...wholeNames, ...otherNames.filter(name => name !== '' && !name.startsWith('* '))];
  };
}
