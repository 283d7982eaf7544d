// Reports syntax errors in the Swift files named by the arguments. .ci/native sets NODE_PATH.
const fs = require('fs');
const Parser = require('tree-sitter');
const Swift = require('tree-sitter-swift');

const findFirstError = node => {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findFirstError(child) : node;
};

const parser = new Parser();
parser.setLanguage(Swift);
const filePaths = process.argv.slice(2);

for (const filePath of filePaths) {
  const { rootNode } = parser.parse(fs.readFileSync(filePath, 'utf8'));
  if (rootNode.hasError) {
    const { row } = findFirstError(rootNode).startPosition;
    console.error(`${filePath}:${row + 1}: Swift syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Swift syntax: ${filePaths.length} files parsed`);
