import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  tagline: 'Tus horas, turnos y nóminas',
  companyCode: 'Código de empresa',
  email: 'Correo electrónico',
  password: 'Contraseña',
  signIn: 'Iniciar sesión',
  forgotPassword: '¿Has olvidado la contraseña?',
  credentialsHint: 'Tu empresa te da estos datos.',
  reset: {
    title: 'Restablecer contraseña',
    explanation: 'Escribe tu correo de trabajo y te enviaremos un enlace para elegir otra.',
    send: 'Enviar enlace',
    sentTitle: 'Revisa tu correo',
    sentMessage: 'Si {{email}} tiene cuenta, recibirá un enlace para elegir una contraseña nueva.',
    backToSignIn: 'Volver a iniciar sesión',
  },
};

export const authViolations: typeof en.authViolations = {
  company_mismatch: 'Esta cuenta no pertenece a esa empresa. Revisa el código de empresa.',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  session_expired: 'Se ha cerrado tu sesión. Vuelve a iniciarla.',
  unknown_company_code: 'Ninguna empresa tiene este código. Consúltalo con tu empresa.',
};
