import type { GratitudeItems, MoodScore } from '@/domain/records';
import type { Language } from '@/domain/settings';

export interface DemoEntry {
  title: string;
  body: string;
  moodScore: MoodScore;
  /** Indexes into the starter tags. */
  tagIndexes: number[];
}

export const DEMO_ENTRIES: Record<Language, DemoEntry[]> = {
  ar: [
    {
      title: 'عشاء في بيت الجدة',
      body: 'اجتمعنا كلنا لأول مرة منذ الصيف، وامتلأ البيت برائحة الخبز الساخن. جلست جدتي في صدر المجلس تعدّنا واحدًا واحدًا.\n\nبعد العشاء مشيت مع أبي حول الحي. لم نتكلم كثيرًا، وكان ذلك كافيًا.',
      moodScore: 5,
      tagIndexes: [1, 6],
    },
    {
      title: '',
      body: 'اجتماعات متتالية منذ الصباح، ولم أنجز ما خططت له. غدًا أغلق البريد ساعتين وأبدأ بالأصعب.',
      moodScore: 2,
      tagIndexes: [0],
    },
    {
      title: 'رحلة إلى الوادي',
      body: 'خرجنا بعد الفجر والهواء بارد. أعددنا الشاي على الحطب، وبقينا حتى ارتفعت الشمس فوق الجبل.',
      moodScore: 5,
      tagIndexes: [2, 8],
    },
    {
      title: 'آخر صفحة',
      body: 'أنهيت الرواية التي رافقتني شهرًا كاملًا. أغلقت الكتاب وبقيت جالسًا، كأنني ودّعت صديقًا.',
      moodScore: 4,
      tagIndexes: [7],
    },
    {
      title: 'طريق المدرسة',
      body: 'مررت اليوم بمدرستي القديمة. الباب الأزرق نفسه، لكن الساحة أصغر بكثير مما أتذكر.',
      moodScore: 3,
      tagIndexes: [],
    },
    {
      title: 'خمسة كيلومترات',
      body: 'ركضت المسافة كلها دون توقف. قبل شهرين كنت أتعب عند آخر الشارع.',
      moodScore: 4,
      tagIndexes: [4, 9],
    },
    {
      title: '',
      body: 'نمت متأخرًا وصحوت على صداع. يوم ثقيل، لكنه انتهى.',
      moodScore: 1,
      tagIndexes: [5],
    },
  ],
  en: [
    {
      title: 'Dinner at Grandma’s',
      body: 'All of us together for the first time since summer, and the house smelled of warm bread. Grandma counted us one by one.\n\nAfterwards I walked around the block with Dad. We didn’t say much, and that was enough.',
      moodScore: 5,
      tagIndexes: [1, 6],
    },
    {
      title: '',
      body: 'Meetings from morning to evening and nothing I planned got done. Tomorrow: no email for two hours, hardest thing first.',
      moodScore: 2,
      tagIndexes: [0],
    },
    {
      title: 'Out to the valley',
      body: 'We left at dawn while the air was still cold, made tea over a fire and stayed until the sun cleared the ridge.',
      moodScore: 5,
      tagIndexes: [2, 8],
    },
    {
      title: 'The last page',
      body: 'Finished the novel that kept me company all month. I closed it and just sat there for a while.',
      moodScore: 4,
      tagIndexes: [7],
    },
    {
      title: 'The way to school',
      body: 'Passed my old school today. The same blue door, but the yard is much smaller than I remember.',
      moodScore: 3,
      tagIndexes: [],
    },
    {
      title: 'Five kilometres',
      body: 'Ran the whole way without stopping. Two months ago I was tired by the end of the street.',
      moodScore: 4,
      tagIndexes: [4, 9],
    },
    {
      title: '',
      body: 'Slept late and woke with a headache. A heavy day, but it’s over.',
      moodScore: 1,
      tagIndexes: [5],
    },
  ],
};

export const DEMO_GRATITUDE: Record<Language, GratitudeItems[]> = {
  ar: [
    ['قهوة هادئة قبل الفجر', 'مكالمة من أخي بعد غياب', ''],
    ['جيران طيبون', 'نافذة تطل على نخلة', 'رائحة المطر'],
  ],
  en: [
    ['A quiet coffee before dawn', 'A call from my brother', ''],
    ['Kind neighbours', 'A window facing a palm tree', 'The smell of rain'],
  ],
};
