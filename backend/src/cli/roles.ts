import { ROLES } from '@citylife/contract/accounts';
import { formatPhone, parseMobile } from '@citylife/contract/phone';
import { findOrCreateUser, findUserByPhone, setRole } from '../modules/accounts';
import { OperatorError, type Database } from '../platform';

const GRANTABLE = ROLES.filter((role) => role !== 'resident');

/** Grants or revokes a role. A number can be granted one before it has ever signed in. */
export async function changeRole(
  db: Database,
  typedPhone: string,
  typedRole: string,
  held: boolean,
) {
  const phone = parseMobile(typedPhone);
  if (!phone) throw new OperatorError(`Only Turkish mobile numbers: "${typedPhone}" is not one.`);
  const role = GRANTABLE.find((known) => known === typedRole.toLowerCase());
  if (!role) throw new OperatorError(`"${typedRole}" is not one of ${GRANTABLE.join(', ')}.`);
  await db.write(async (tx) => {
    const user = held
      ? await findOrCreateUser(tx, phone, Date.now())
      : await findUserByPhone(tx, phone);
    if (!user) throw new OperatorError(`No account has the number ${formatPhone(phone)}.`);
    await setRole(tx, user, role, held);
  });
  return `${formatPhone(phone)} ${held ? 'now has' : 'no longer has'} the ${role} role.`;
}
