import { getTemplateState } from '../templateRules';

const TEMPLATE = { kind: 'auto_response', enabled: true };

test('marks the enabled auto-response that was edited last as active', () => {
  const templates = [
    { ...TEMPLATE, id: 'first', updatedAt: '2030-01-01' },
    { ...TEMPLATE, id: 'second', updatedAt: '2030-01-02' },
    { ...TEMPLATE, id: 'third', updatedAt: '2030-01-03', enabled: false },
  ];

  const states = templates.map((template) => getTemplateState(template, templates));

  expect(states).toEqual(['superseded', 'active', 'disabled']);
});
