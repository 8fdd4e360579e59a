// Writes the English locale from the t('…') calls in the app. With --check, fails if it is out of date.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { ROOT } from './shell.mjs';

const SOURCE = join(ROOT, 'app/src');
const LOCALE = join(ROOT, 'app/assets/locales/en.json');
const strings = {};

function collect(node) {
  node.forEachChild(collect);
  if (
    !ts.isCallExpression(node) ||
    !/^(i18next\.)?t$/.test(node.expression.getText())
  )
    return;
  const [key, options] = node.arguments;
  if (!ts.isStringLiteralLike(key))
    throw new Error(`t() needs a literal key: ${node.getText()}`);
  const singular = options?.properties?.find(
    ({ name }) => name?.getText() === 'defaultValue_one',
  );
  if (singular) {
    strings[`${key.text}_one`] = singular.initializer.text;
    strings[`${key.text}_other`] = key.text;
  } else {
    strings[key.text] = key.text;
  }
}

for (const name of readdirSync(SOURCE, { recursive: true }).filter(path =>
  /\.tsx?$/.test(path),
)) {
  collect(
    ts.createSourceFile(
      name,
      readFileSync(join(SOURCE, name), 'utf8'),
      ts.ScriptTarget.Latest,
      true,
    ),
  );
}

const locale = `${JSON.stringify(strings, Object.keys(strings).sort(), 2)}\n`;
if (!process.argv.includes('--check')) {
  writeFileSync(LOCALE, locale);
} else if (readFileSync(LOCALE, 'utf8') !== locale) {
  console.error('The English locale is out of date. Run: npm run format');
  process.exit(1);
}
