export const auth = {
  tagline: 'Your hours, shifts and payslips',
  companyCode: 'Company code',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  credentialsHint: 'Your employer gives you these details.',
  reset: {
    title: 'Reset password',
    explanation: 'Enter your work e-mail and we’ll send you a link to choose a new password.',
    send: 'Send reset link',
    sentTitle: 'Check your e-mail',
    sentMessage: 'If {{email}} has an account, a link to choose a new password is on its way.',
    backToSignIn: 'Back to sign in',
  },
};

export const authViolations = {
  company_mismatch: 'This account doesn’t belong to that company. Check the company code.',
  invalid_credentials: 'The e-mail or the password is wrong.',
  session_expired: 'You were signed out. Please sign in again.',
  unknown_company_code: 'No company has this code. Check it with your employer.',
};
