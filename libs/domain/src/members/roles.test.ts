import { addRole } from './roles';

it('appends a trimmed role', () => {
  expect(addRole(['Host'], ' Planner ')).toEqual(['Host', 'Planner']);
});

it('ignores a role that differs only in letter case', () => {
  expect(addRole(['Host'], 'host')).toEqual(['Host']);
});

it('refuses a blank role', () => {
  expect(() => addRole([], ' ')).toThrow('Enter a role.');
});

it('refuses a 21st role', () => {
  const roles = Array.from({ length: 20 }, (_, index) => `Role ${index}`);

  expect(() => addRole(roles, 'Host')).toThrow('Use 20 roles or fewer.');
});
