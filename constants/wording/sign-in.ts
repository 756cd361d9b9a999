export const signInWording = {
  tagline: "Face-to-face interviews, even with no signal",
  title: "Welcome",
  guidance: "Your project host gives you the login data.",
  licensee: "Licensee",
  company: "Company",
  user: "User",
  password: "Password",
  showPassword: "Show what I type",
  hidePassword: "Hide what I type",
  submit: "Sign in",
  demo: "Try the demonstration",
  licenseeMissing: "Enter a number",
  licenseeNotNumber: "Use digits only",
  companyMissing: "Enter your company",
  userMissing: "Enter your user name",
  passwordMissing: "Enter your password",
  steps: {
    download: { title: "Download your projects", text: "Once, wherever you have a connection." },
    interview: { title: "Interview anywhere", text: "Every answer is saved as it is given." },
    send: { title: "Send when you can", text: "Finished interviews go when the signal is back." },
  },
} as const;

export const renewWording = {
  noticeTitle: "Your sign-in has lapsed",
  notice: "You can carry on interviewing. To send data or update projects, enter your password.",
  open: "Enter password",
  title: "Sign in again",
  message: (userName: string, company: string) =>
    `Enter the password of ${userName} at ${company}. Your interviews stay on this device.`,
  later: "Not now",
  done: "Signed in again",
} as const;
