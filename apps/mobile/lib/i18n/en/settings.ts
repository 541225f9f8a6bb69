export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { device: 'Same as this device', light: 'Light', dark: 'Dark' },
  unit: 'Distances',
  units: { km: 'Kilometres', mi: 'Miles' },
  about: 'About',
  version: 'Version',
  contact: 'Contact',
  houseRules: 'House rules',
  invite: {
    title: 'Invite a friend',
    message: 'Let them scan this code, or send them the link.',
    code: 'QR code for {{address}}',
    share: 'Share the link',
    onlyHere: 'This address works only on this computer. Others need the server’s public address.',
  },
  update: { ready: 'A new version is ready.', load: 'Update' },
};
