import type { Commands } from '../cli/context';

export const memberCommands: Commands = (program, context) => {
  program
    .command('accredit')
    .description('accredit people for the published edition, and mail their invitations')
    .argument('<file>', 'CSV or Excel with the columns email, name, company and type')
    .option('--reinstate', 'also accredit those in the file who were revoked')
    .action(async (file: string, { reinstate = false }) =>
      (await import('./accounts/commands')).accreditFrom(context, file, reinstate),
    );

  program
    .command('revoke')
    .description('end an accreditation at once')
    .argument('<email>')
    .action(async (email: string) => (await import('./accounts/commands')).revoke(context, email));

  program
    .command('sales')
    .description("replace the published edition's rights and sales data")
    .argument('<file>', 'CSV or Excel with one row for each film')
    .action(async (file: string) => (await import('./sales/command')).loadSales(context, file));
};
