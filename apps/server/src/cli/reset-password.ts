import { issueConsoleResetLink } from '#features/companies';
import { type Command, withInstallation } from './command.ts';

export const resetPassword: Command = {
  takes: ['EMAIL'],
  summary: 'Print a one-time link that sets a new password',
  async run(email) {
    const url = await withInstallation((services) => issueConsoleResetLink(services, email));
    console.log(
      `This link works once, for a day. Using it ends the account's sessions and locks its PIN for a day.\n${url}`,
    );
  },
};
