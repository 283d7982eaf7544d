import fs from 'fs';
import path from 'path';
import { parseSync, traverse } from '@babel/core';
import escapeRegExp from 'lodash/escapeRegExp';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const SOURCE_DIRECTORIES = [
  'components',
  'context',
  'functions/src',
  'hooks',
  'i18n',
  'models',
  'navigation',
  'platform',
  'repositories',
  'screens',
  'services',
  'store',
];

const listSourceFiles = () => [
  'App.js',
  ...SOURCE_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter(name => name.endsWith('.js'))
      .map(name => path.join(directory, name)),
  ),
];

const parseFile = filePath =>
  parseSync(fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'), {
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });

const isTranslateArgument = ({ key, listKey, parent }) =>
  listKey === 'arguments' &&
  key === 0 &&
  (parent.callee.property ?? parent.callee).name === 't';

/** Turns `status.${status}` into a pattern that captures one key segment per expression. */
const buildKeyPattern = ({ quasis }) =>
  new RegExp(
    `^${quasis.map(({ value }) => escapeRegExp(value.raw)).join('([^.]+)')}$`,
  );

/**
 * Finds the translation keys in the app and the functions. A string or template
 * is a key if it is passed to t(), or starts with one of topLevelKeys and a dot.
 * `segments` holds every string and property name: the values that an expression
 * in a template can take.
 */
export const scanSourceKeys = topLevelKeys => {
  const staticKeys = new Set();
  const keyPatterns = [];
  const segments = new Set();
  const isKey = (nodePath, text) =>
    isTranslateArgument(nodePath) ||
    topLevelKeys.some(key => text.startsWith(`${key}.`));

  listSourceFiles().forEach(filePath =>
    traverse(parseFile(filePath), {
      StringLiteral: nodePath => {
        segments.add(nodePath.node.value);
        if (isKey(nodePath, nodePath.node.value)) {
          staticKeys.add(nodePath.node.value);
        }
      },
      TemplateLiteral: nodePath => {
        if (isKey(nodePath, nodePath.node.quasis[0].value.raw)) {
          keyPatterns.push(buildKeyPattern(nodePath.node));
        }
      },
      ObjectExpression: ({ node }) =>
        node.properties.forEach(({ key }) => segments.add(key?.name)),
    }),
  );
  return { staticKeys: [...staticKeys], keyPatterns, segments };
};
