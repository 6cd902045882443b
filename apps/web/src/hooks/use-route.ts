import { useQuery } from '@tanstack/react-query'
import type { Input, RouteName } from '@romp/shared'
import { request } from '../services/http'

/** Reads a route of the contract. */
export const useRoute = <Name extends RouteName>(name: Name, parts: Input<Name>) =>
  useQuery({ queryKey: [name, parts], queryFn: () => request(name, parts) })
