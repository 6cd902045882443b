import { screen, userEvent } from '@testing-library/react-native'
import { ApiError } from '@/services/api-error'
import { renderScreen } from '../../test/render-screen'
import { SignInScreen } from './SignInScreen'

test('a refusal from the server is shown beside its field, and what was typed stays', async () => {
  const { server } = await renderScreen(SignInScreen, {
    answers: {
      signUp: () => {
        throw new ApiError('conflict', 'Taken', {
          fields: { email: 'This address has an account' },
        })
      },
    },
  })
  await userEvent.press(screen.getByRole('button', { name: /Create an account/ }))
  await userEvent.paste(screen.getByLabelText('E-mail'), ' Sam@Example.com ')
  await userEvent.paste(screen.getByLabelText('Password'), 'short')
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }))
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen()
  expect(server.callsTo('signUp')).toEqual([])

  await userEvent.paste(screen.getByLabelText('Password'), 'a long walk')
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }))
  expect(await screen.findByText('This address has an account')).toBeOnTheScreen()
  expect(server.callsTo('signUp')[0]?.body).toEqual({
    email: 'sam@example.com',
    password: 'a long walk',
  })
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long walk')
})
