import { Navigate, Route, Routes } from 'react-router'
import { AdminLayout } from './components/layout/AdminLayout'
import { SECTIONS } from './pages/admin/sections'
import { ClaimPage } from './pages/public/ClaimPage'
import { ResetPasswordPage } from './pages/public/ResetPasswordPage'
import { SignInPage } from './pages/public/SignInPage'
import { useSession } from './services/session'

export function App() {
  const session = useSession(({ current }) => current)
  return (
    <Routes>
      <Route path="claim" element={<ClaimPage />} />
      <Route path="reset" element={<ResetPasswordPage />} />
      <Route element={session ? <AdminLayout admin={session.admin} /> : <SignInPage />}>
        {SECTIONS.map(({ path, Page }) => (
          <Route key={path} path={path} element={<Page />} />
        ))}
      </Route>
      <Route path="*" element={<Navigate to="/providers" replace />} />
    </Routes>
  )
}
