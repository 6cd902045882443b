import type { Comment, Post, ReportTarget } from '@romp/shared'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { createContext, use, useState, type ReactNode } from 'react'
import { ReportSheet } from '@/components/chat/ReportSheet'
import { confirm, showMenu, toast } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { deleteComment } from '@/hooks/api/comments'
import { deletePost } from '@/hooks/api/posts'
import { EditCaptionSheet, EditCommentSheet } from './EditSheets'

type Open = { post: Post } | { comment: Comment } | { report: ReportTarget } | null

const OpenSheet = createContext<(sheet: Open) => void>(() => undefined)

/** Holds the sheets that posts and comments open, above a list whose rows are recycled. */
export function PostActionsHost({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Open>(null)
  const close = () => setOpen(null)
  return (
    <OpenSheet value={setOpen}>
      {children}
      {open && 'post' in open && <EditCaptionSheet post={open.post} onClose={close} />}
      {open && 'comment' in open && <EditCommentSheet comment={open.comment} onClose={close} />}
      <ReportSheet target={open && 'report' in open ? open.report : null} onClose={close} />
    </OpenSheet>
  )
}

interface Subject {
  kind: 'post' | 'comment'
  item: { id: string; authorId: string }
  edit: Open
  warning?: string
  remove: () => Promise<unknown>
}

function useMenu({ kind, item, edit, warning, remove }: Subject) {
  const open = use(OpenSheet)
  const isMine = useMe().id === item.authorId
  async function askToDelete() {
    const question = { title: `Delete this ${kind}?`, message: warning, confirmLabel: 'Delete' }
    if (await confirm({ ...question, danger: true })) await remove()
  }
  const report = () => open({ report: { targetType: kind, targetId: item.id } })
  return () =>
    showMenu(`${isMine ? 'Your' : 'This'} ${kind}`, [
      isMine && { label: `Edit ${kind}`, icon: Pencil, onPress: () => open(edit) },
      isMine && { label: `Delete ${kind}`, icon: Trash, danger: true, onPress: askToDelete },
      !isMine && { label: `Report ${kind}`, icon: Flag, onPress: report },
    ])
}

export function usePostMenu(post: Post, onDeleted?: () => void) {
  const ending = post.visitStatus === 'here_now' ? ', and its check-in ends' : ''
  return useMenu({
    kind: 'post',
    item: post,
    edit: { post },
    warning: `Its photos, videos and comments go with it${ending}.`,
    async remove() {
      await deletePost(post.id)
      toast('Post deleted')
      onDeleted?.()
    },
  })
}

export const useCommentMenu = (comment: Comment) =>
  useMenu({
    kind: 'comment',
    item: comment,
    edit: { comment },
    remove: () => deleteComment(comment),
  })
