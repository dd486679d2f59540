// Runs one import job in a process that a test can kill. Arguments: workspace id, import id.
import { collectFromFeatures } from '../../src/features/index.js';
import { runImportJob } from '../../src/services/dataTransfer/imports/importJob.js';
import { registerEntities } from '../../src/services/core/records/entityRegistry.js';

const [workspaceId, id] = process.argv.slice(2);

registerEntities(collectFromFeatures('entities'));
await runImportJob({ workspaceId, id }, 0);
