import {
  passwordChangeSchema,
  profileFieldsSchema,
  profileSchema,
} from '@eqt/core/api/accounts';
import { signedInEndpoints } from '../express/factories';
import { deleteAccount } from '../lib/accounts/deletion';
import { changePassword } from '../lib/accounts/passwords';
import { updateProfile } from '../lib/accounts/profile';

export const patchProfile = signedInEndpoints.build({
  shortDescription: 'Change the name, units or sports',
  input: profileFieldsSchema.partial(),
  output: profileSchema,
  handler: ({ input, ctx }) =>
    updateProfile(ctx.services, ctx.athlete.id, input),
});

export const putPassword = signedInEndpoints.buildVoid({
  shortDescription: 'Change the password, and end the other sessions',
  input: passwordChangeSchema,
  handler: ({ input, ctx: { services, athlete, token } }) =>
    changePassword(services, { id: athlete.id, token }, input),
});

export const deleteOwnAccount = signedInEndpoints.buildVoid({
  shortDescription: 'Delete the account and all that it holds',
  handler: ({ ctx }) => deleteAccount(ctx.services, ctx.athlete.id),
});
