export const membersFeature = { name: 'members' };
