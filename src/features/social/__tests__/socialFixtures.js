import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

export async function createSocialWorkspace({ role, status = 'connected' } = {}) {
  const workspace = await createTestWorkspace({ role });
  const connection = workspace.saveRecord('social-connections', {
    provider: 'meta',
    status,
    pageId: '104200',
    pageName: 'Acme Supply',
    availablePages: [],
  });
  return { ...workspace, connection };
}
