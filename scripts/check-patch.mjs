// The native patch cannot be compiled without the phone toolchains. This checks what can be: that
// every line of it is in node_modules, and that it added no syntax error to any file.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

const grammars = { '.kt': 'kotlin', '.swift': 'swift' };

/** Each file that a patch changes, with the text of each hunk before and after. */
function changesIn(patch) {
  return patch
    .split(/^diff --git .*\n/m)
    .slice(1)
    .map((section) => {
      const [header, ...hunks] = section.split(/^@@.*\n/m);
      const without = (hunk, sign) =>
        hunk.replace(new RegExp(`^[${sign}].*\n`, 'gm'), '').replace(/^./gm, '');
      return {
        file: /^\+\+\+ b\/(.*)$/m.exec(header)[1],
        hunks: hunks.map((hunk) => ({ before: without(hunk, '+'), after: without(hunk, '-') })),
      };
    });
}

const errorsUnder = (node) =>
  node.children
    .filter((child) => child.hasError)
    .reduce((count, child) => count + errorsUnder(child), Number(node.isError || node.isMissing));

await Parser.init();
const parser = new Parser();
const syntaxErrors = (text) => errorsUnder(parser.parse(text).rootNode);

const changes = readdirSync('patches').flatMap((name) =>
  changesIn(readFileSync(path.join('patches', name), 'utf8')),
);
assert.ok(changes.length > 0, 'There is no patch.');

for (const { file, hunks } of changes) {
  const patched = readFileSync(file, 'utf8');
  let original = patched;
  for (const { before, after } of hunks) {
    assert.ok(patched.includes(after), `${file} is not patched. Run npx patch-package.`);
    original = original.replace(after, () => before);
  }

  const grammar = grammars[path.extname(file)];
  parser.setLanguage(
    await Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
  );
  // The grammars stumble on a little valid code, so the measure is the file before the patch.
  const [errors, known] = [syntaxErrors(patched), syntaxErrors(original)];
  assert.ok(errors <= known, `The patch breaks the syntax of ${file}.`);
  assert.ok(syntaxErrors(`${patched}\n}`) > errors, `The ${grammar} grammar misses errors.`);
  console.log(`${path.basename(file)}: ${hunks.length} applied, ${errors} syntax errors`);
}
