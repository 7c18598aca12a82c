import * as v from 'valibot';
import {
  parseSkills,
  proProfileSchema,
} from '../../../functions/shared/proProfiles';

test.each([
  ['commas', 'Tiling, Leak repair,'],
  ['a pasted bullet list', '• Tiling\r\n• Leak  repair\r\n'],
  ['a Markdown list', '- Tiling\n- Leak repair'],
  ['spreadsheet cells', 'Tiling\tLeak repair'],
  ['a repeated skill', 'Tiling; Leak repair; TILING'],
])('parses skills from %s', (_, text) => {
  expect(parseSkills(text)).toEqual(['Tiling', 'Leak repair']);
});

test.each([
  [15, undefined],
  [16, 'List up to 15 skills.'],
])('with %i skills the validation message is %s', (skillCount, expected) => {
  const text = Array.from(
    {length: skillCount},
    (_, index) => `Skill ${index}`,
  ).join();

  const {issues} = v.safeParse(proProfileSchema.entries.skillsText, text);

  expect(issues?.[0].message).toBe(expected);
});
