import { privacyPolicy } from '@/i18n/catalogs/privacyPolicy';

const contact = process.env.EXPO_PUBLIC_PRIVACY_CONTACT;
if (!contact) throw new Error('EXPO_PUBLIC_PRIVACY_CONTACT is not set.');

for (const { title, summary, sections, contactTitle } of Object.values(privacyPolicy)) {
  console.log(`# ${title}\n\n${summary}\n`);
  for (const section of Object.values(sections)) {
    console.log(`## ${section.title}\n\n${section.text}\n`);
  }
  console.log(`## ${contactTitle}\n\n${contact}\n`);
}
