import { users } from '../../db/schema/accounts'

/** The columns of a `Person`, for a query that joins `users`. */
export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
}
