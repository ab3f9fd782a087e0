import { nameKey } from '@dialglow/rules/names'
import { capitalize, range } from 'es-toolkit'
import seedrandom from 'seedrandom'

const SYLLABLES =
  'al bar cor del en fen gar hol is jun kel lor mar nor ov pem quin ros sel tam ul ver wick yor zan'
const KANA =
  'ア イ ウ カ キ コ サ シ ス タ チ ト ナ ニ ノ ハ ヒ マ ミ モ ヤ ユ ラ リ ル ン ガ ズ ド ボ'
const KANJI =
  '青 朝 雨 石 泉 岩 海 浦 岡 風 川 霧 草 雲 坂 桜 沢 潮 島 空 竹 谷 月 波 野 花 星 森 雪'

// Each _ is an invented word. The rest repeats across thousands of names, as it does on the air.
const PATTERNS = {
  en: [
    'The _ _ Show',
    '_ After Dark',
    'Late Night with _ _',
    'Radio _',
    '_ & _ in the Morning',
    'The _ Hour',
    '_ _'
  ],
  ja: [
    '_の_ラジオ',
    '_と_の深夜便り',
    '_の夜ふかし倶楽部',
    '週刊_',
    '_・_のおしゃべり放送局',
    '_ミュージック_',
    '__'
  ]
}

// Gives a function that invents a program name, in either language, and never the same one twice.
export function nameInventor(seed) {
  const random = seedrandom(seed)
  const anyOf = list => list[Math.floor(random() * list.length)]
  const wordOf = parts =>
    range(anyOf([2, 2, 3]))
      .map(() => anyOf(parts.split(' ')))
      .join('')
  const WORDS = { en: () => capitalize(wordOf(SYLLABLES)), ja: () => wordOf(anyOf([KANA, KANJI])) }
  const taken = new Set()

  return function invent() {
    const language = anyOf(['en', 'ja'])
    const name = anyOf(PATTERNS[language]).replaceAll('_', WORDS[language])
    if (taken.has(nameKey(name))) return invent()
    taken.add(nameKey(name))
    return name
  }
}
