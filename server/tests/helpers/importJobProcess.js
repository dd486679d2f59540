// Runs one import job in a process that a test can kill. Arguments: workspace id, import id.
import { registerFeatures } from '../../src/features/index.js';
import { runImportJob } from '../../src/services/dataTransfer/imports/importJob.js';

const [workspaceId, id] = process.argv.slice(2);

registerFeatures();
await runImportJob({ workspaceId, id }, 0);
