import { Command } from 'commander'
import { eq } from 'drizzle-orm'
import { email } from '@romp/shared'
import { users } from '../db/schema/accounts'
import { parsed } from '../errors'
import { OperatorError } from '../runtime/operator-error'
import { withContext } from './with-context'

async function setAdmin(typed: string, isAdmin: boolean) {
  const address = parsed(email, typed)
  const changed = await withContext(async ({ db }) =>
    db.update(users).set({ isAdmin }).where(eq(users.email, address)).returning({ id: users.id }),
  )
  if (changed.length === 0) {
    throw new OperatorError(`No account has the address ${address}. Sign up in the app first.`)
  }
  console.log(`${address} is ${isAdmin ? 'now' : 'no longer'} an admin`)
}

export function adminCommand(): Command {
  const admin = new Command('admin').description('choose who may use the admin console')
  admin
    .command('add <email>')
    .description('make an existing account an admin')
    .action((address: string) => setAdmin(address, true))
  admin
    .command('remove <email>')
    .description('make an admin an ordinary account')
    .action((address: string) => setAdmin(address, false))
  return admin
}
