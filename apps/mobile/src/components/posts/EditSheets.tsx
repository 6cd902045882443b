import { captionInput, commentInput, type Comment, type Post } from '@romp/shared'
import type { ReactNode } from 'react'
import { Button, confirmDiscard, FormError, FormText, Sheet, useSchemaForm } from '@/components/ui'
import { useUpdateComment } from '@/hooks/api/comments'
import { useUpdatePost } from '@/hooks/api/posts'

interface FrameProps {
  title: string
  form: { dirty: boolean; busy: boolean; submit: () => void }
  onClose: () => void
  children: ReactNode
}

function EditSheet({ title, form, onClose, children }: FrameProps) {
  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose()
  }
  const save = <Button label="Save" busy={form.busy} onPress={form.submit} />
  return (
    <Sheet visible title={title} footer={save} onClose={() => void close()}>
      {children}
    </Sheet>
  )
}

export function EditCaptionSheet({ post, onClose }: { post: Post; onClose: () => void }) {
  const update = useUpdatePost()
  const form = useSchemaForm(captionInput, { caption: post.caption }, (body) =>
    update.mutateAsync({ params: { id: post.id }, body }).then(onClose),
  )
  return (
    <EditSheet title="Edit post" form={form} onClose={onClose}>
      <FormText control={form.control} name="caption" label="Caption" multiline autoFocus />
      <FormError control={form.control} />
    </EditSheet>
  )
}

export function EditCommentSheet({ comment, onClose }: { comment: Comment; onClose: () => void }) {
  const update = useUpdateComment()
  const form = useSchemaForm(commentInput, { body: comment.body }, (body) =>
    update.mutateAsync({ params: { id: comment.id }, body }).then(onClose),
  )
  return (
    <EditSheet title="Edit comment" form={form} onClose={onClose}>
      <FormText control={form.control} name="body" label="Comment" multiline autoFocus />
      <FormError control={form.control} />
    </EditSheet>
  )
}
