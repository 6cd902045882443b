import { displayName } from '@romp/shared'
import House from 'lucide-react-native/icons/house'
import { Controller } from 'react-hook-form'
import { z } from 'zod'
import { DogBasics } from '@/components/dogs/DogFields'
import { useDogForm } from '@/components/dogs/use-dog-form'
import {
  Button,
  Card,
  confirmDiscard,
  Field,
  FormError,
  FormText,
  ListRow,
  Screen,
  Stack,
  Text,
  toastError,
  useSchemaForm,
} from '@/components/ui'
import { useUpdateMe } from '@/hooks/api/account'
import { useHardwareBack } from '@/hooks/use-hardware-back'
import { signOut } from '@/services/auth'
import { HomePicker, type Home } from './HomePicker'

const aboutYou = z.object({
  displayName,
  home: z
    .custom<Home | null>()
    .pipe(z.custom<Home>(Boolean, 'Choose your home, to see the parks around it')),
})

export type AboutYou = z.output<typeof aboutYou>

function StepHeading({ step, title }: { step: number; title: string }) {
  return (
    <Stack gap="none">
      <Text variant="small" bold color="link">
        Step {step} of 2
      </Text>
      <Text variant="hero" role="heading">
        {title}
      </Text>
    </Stack>
  )
}

export function AboutYouStep({
  draft,
  onNext,
}: {
  draft?: AboutYou
  onNext: (you: AboutYou) => void
}) {
  const form = useSchemaForm(aboutYou, draft ?? { displayName: '', home: null }, onNext)
  return (
    <Screen headless footer={<Button label="Continue" onPress={form.submit} />}>
      <StepHeading step={1} title="About you" />
      <FormText
        control={form.control}
        name="displayName"
        label="Your name"
        help="Other owners see this."
        autoComplete="name"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="home"
        render={({ field: { value, onChange }, fieldState }) => (
          <Field
            label="Home"
            help="For nearby parks and lost-dog alerts. It stays private."
            error={fieldState.error?.message}
          >
            {value ? (
              <Card flush>
                <ListRow
                  icon={House}
                  title={value.homeName ?? 'Where you are now'}
                  action={
                    <Button compact variant="ghost" label="Change" onPress={() => onChange(null)} />
                  }
                />
              </Card>
            ) : (
              <HomePicker onPick={onChange} />
            )}
          </Field>
        )}
      />
      <Button variant="ghost" label="Use another account" onPress={() => void signOut()} />
    </Screen>
  )
}

export function FirstDogStep({ you, onBack }: { you: AboutYou; onBack: () => void }) {
  const update = useUpdateMe({ quiet: true })
  // Having a home is what ends onboarding, so it is saved last.
  const finish = () => update.mutateAsync({ body: { displayName: you.displayName, ...you.home } })
  const form = useDogForm(undefined, finish)
  const goBack = () =>
    void (form.dirty ? confirmDiscard().then((discard) => discard && onBack()) : onBack())
  useHardwareBack(goBack)
  return (
    <Screen
      headless
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Add dog and finish"
            busy={form.busy}
            disabled={form.uploading || update.isPending}
            onPress={form.submit}
          />
          <Button
            variant="ghost"
            label="Skip for now"
            disabled={form.busy || update.isPending}
            onPress={() => void finish().catch(toastError)}
          />
        </>
      }
    >
      <StepHeading step={2} title="Who do you walk?" />
      <DogBasics form={form} />
      <Button variant="ghost" label="Back" onPress={goBack} />
    </Screen>
  )
}
