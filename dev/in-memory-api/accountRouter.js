import { Router } from 'express';
import { sendData, sendError } from './responses';

/** Later routers find the user and the membership in `request.session`. */
export function createAccountRouter(accounts, records) {
  function registerUser({ body }, response) {
    sendData(response, accounts.issueTokens(accounts.addUser({ ...body, emailVerified: false })));
  }

  function logInUser({ body }, response) {
    const user = accounts.findUserByEmail(body.email);
    if (user?.password !== body.password) {
      return sendError(response, 401, 'INVALID_CREDENTIALS');
    }
    return sendData(response, accounts.issueTokens(user));
  }

  function refreshSession({ body }, response) {
    const user = accounts.findUserByRefreshToken(body.refreshToken);
    if (!user) {
      return sendError(response, 401, 'SESSION_EXPIRED');
    }
    if (body.workspaceId && body.switchesWorkspace !== false) {
      user.workspaceId = body.workspaceId;
    }
    return sendData(response, accounts.issueTokens(user));
  }

  function requireUser(request, response, next) {
    const user = accounts.findUserByAccessToken(
      request.get('authorization')?.replace('Bearer ', ''),
    );
    if (!user) {
      return sendError(response, 401, 'UNAUTHENTICATED');
    }
    request.session = { user, ...accounts.getMembership(user) };
    return next();
  }

  function requireMember({ session }, response, next) {
    return session.member ? next() : sendError(response, 403, 'NOT_A_MEMBER');
  }

  function verifyEmail({ session }, response) {
    session.user.emailVerified = true;
    sendData(response);
  }

  function updateUser({ session: { user }, body }, response) {
    sendData(response, accounts.getProfile(Object.assign(user, body)).user);
  }

  function sendMembership(response, user) {
    const { accessToken } = accounts.issueTokens(user);
    sendData(response, { ...accounts.getMembership(user), accessToken });
  }

  function createWorkspace({ session: { user }, body }, response) {
    accounts.addMember(user, accounts.addWorkspace(body).id, 'admin');
    sendMembership(response, user);
  }

  function inviteMember({ session, body }, response) {
    sendData(response, records.saveRecord(session.workspace.id, 'invitations', body));
  }

  function acceptInvitation({ session: { user }, params }, response) {
    const { id, workspaceId, role } = records.findRecord('invitations', params.id);
    records.deleteRecord(workspaceId, 'invitations', id);
    accounts.addMember(user, workspaceId, role);
    sendMembership(response, user);
  }

  return Router()
    .post('/auth/register', registerUser)
    .post('/auth/login', logInUser)
    .post('/auth/refresh', refreshSession)
    .use(requireUser)
    .get('/me', ({ session }, response) => sendData(response, accounts.getProfile(session.user)))
    .patch('/me', updateUser)
    .post('/auth/verify-email', verifyEmail)
    .post('/workspaces', createWorkspace)
    .post('/invitations/:id/accept', acceptInvitation)
    .use(requireMember)
    .post('/invitations', inviteMember);
}
