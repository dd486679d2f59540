import { createImport, startImport } from '../../src/services/dataTransfer/imports/imports.js';
import { buildPastContext } from './demoWorkspace.js';

const CSV_TEXT = `Name,Email,Company,Job title
Rosa Lindgren,rosa.lindgren@acadialodges.example,Acadia Lodges,General manager
Emmett Shaw,emmett.shaw@dunmoredairy.example,Dunmore Dairy,Plant manager
Yara Haddock,yara.haddock@beaconfitness.example,Beacon Fitness,Owner
`;

export async function seedImport(demo) {
  const context = buildPastContext(demo.context, demo.members.maya, 0);
  const { id } = await createImport(context, {
    entity: 'contacts',
    fileName: 'Trade expo contacts.csv',
    content: Buffer.from(CSV_TEXT),
  });
  await startImport(context, id, {});
}
