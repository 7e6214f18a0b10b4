import { spawnSync } from 'node:child_process';

test('the licences on the About screen are those of the installed packages', () => {
  const check = spawnSync(process.execPath, ['scripts/make-licences.mjs', '--check']);
  expect({ status: check.status, problem: String(check.stderr) }).toEqual({
    status: 0,
    problem: '',
  });
});
