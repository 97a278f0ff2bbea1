import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import { createApiClient, signUpMember } from '../../dev/apiCalls.js';
import { startStandInServer } from '../standIn/standInServer.js';
import { createTestPhone } from './support/testPhone.js';

const PASSWORDS = { currentPassword: 'purple kettle moon', newPassword: 'orange ladder cloud' };

const server = await startStandInServer();
after(server.stop);

describe('after a password change', () => {
    let account;
    let phone;

    beforeEach(async () => {
        account = await signUpMember(server, { password: PASSWORDS.currentPassword });
        phone = createTestPhone(server.url);
        await phone.launch();
        await phone.runtime.signIn(account);
        await phone.runtime.changePassword(PASSWORDS);
    });
    afterEach(() => phone.runtime.close());

    it('requests carry the new token', async () => {
        const { user } = await phone.getMember().apiClient.get('/me');
        assert.equal(user.id, account.user.id);
    });

    it('the token vault holds the new token', async () => {
        const token = await phone.services.tokenVault.readToken();
        const { user } = await createApiClient(server.url, token).get('/me');
        assert.equal(user.id, account.user.id);
    });

    it('a late 401 for the old token does not sign the member out', async () => {
        const member = phone.getMember();
        const headers = { Authorization: `Bearer ${account.token}` };
        await assert.rejects(member.apiClient.get('/me', { headers }), { status: 401 });
        // Transitions run in order, so this one settles after the 401 has been handled.
        await phone.runtime.launch();
        assert.equal(phone.getMember(), member);
    });
});
