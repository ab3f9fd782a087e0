// `chatter` fills the quiet stretches. Each peak is a burst of posts at one minute of the show.
export const LINES = {
  en: {
    chatter: [
      'Kettle on, lights off. Evening, everyone.',
      'Listening from the night bus. Top deck, front seat.',
      'Just tuned in. What did I miss?',
      'I said I would only stay for ten minutes.',
      'What was the song under that last letter?',
      'The dog has taken my side of the bed, so here I am.',
      'Quiet on the ward tonight. One earbud in.',
      'That jingle gets longer every week and I support it.',
      'Rain on the roof and this on the radio. Not bad at all.',
      'Third week running that they nearly read my letter.',
      'You can hear the producer giving up in the background.',
      'First time posting. Eleven years listening.',
      'Is that a biscuit wrapper I can hear?',
      'Motorway is empty. Just me, the cones and you lot.',
      'I have an exam in seven hours.',
      'This record again! No complaints.',
      'Somebody please write that down.',
      'My neighbour is listening too. I can hear it through the wall, half a second late.',
      'That pause was a whole story on its own.',
      'Baby is finally asleep. Volume at one.',
      'They have been "going to the news" for six minutes.',
      'Lost the signal in the valley. Back now.',
      'This caller is all of us.',
      'Making toast as quietly as a person can.',
      'I would listen to them read the phone book.',
      'Wait for it…'
    ],
    replies: [
      'Same here.',
      'I thought it was only me!',
      'Hello from the other end of the country.',
      'Ha! Exactly this.'
    ],
    later: [
      'On the 7:15, trying so hard not to laugh out loud.',
      'Catching up over breakfast. Worth the wait.',
      'Walking the dog and grinning at strangers.'
    ],
    poll: {
      text: 'Settle it, everyone.',
      options: ['Keep the goat', 'Return the goat', 'Get a second goat']
    },
    peaks: [
      {
        minute: 21,
        share: 0.09,
        emoji: 'wow',
        lines: [
          'It was in the CAR the whole time?',
          'No. No way.',
          'I have sat bolt upright.',
          'Did not see that coming.',
          'Say that again, slowly.',
          'Whose goat is it, then?',
          'I have so many questions.',
          'This letter has a second page?!'
        ]
      },
      {
        minute: 56,
        share: 0.18,
        emoji: 'laugh',
        lines: [
          'Forty loaves in and I had to sit down on the flour. HE KEPT THE GOAT.',
          'Pulled over for this. My passenger asked me to turn it up.',
          'I have woken the whole house.',
          'Neither of them can speak.',
          'It has a NAME. It has a library card.',
          'Crying. Actual tears.',
          'Best letter of the year, and it is not close.',
          'My ribs hurt.',
          'Thirty seconds of wheezing on national radio.',
          'Put the goat on the line!'
        ]
      },
      {
        minute: 106,
        share: 0.1,
        emoji: 'cry',
        lines: [
          'That last letter got me. Calling my sister tomorrow.',
          'From the goat to this. What a show.',
          'Who is cutting onions at this hour?',
          'Sending love to whoever wrote that.',
          'I needed to hear that tonight.',
          'And then they play this song.',
          'Sitting in the driveway until it ends.'
        ]
      }
    ]
  },
  ja: {
    chatter: [
      'こんばんは。今夜も布団の中から参加です',
      '間に合った！',
      '夜勤の休憩室で聴いてます',
      '今の曲、なんていう曲ですか？',
      '10分だけのつもりだったのに',
      '初投稿です。聴き始めて5年になります',
      'このジングル好きすぎる',
      '外は雨。ラジオ日和ですね',
      '作家さんの笑い声が聞こえる',
      '明日早いのに眠れない',
      'お茶いれてきた',
      'メール読まれますように',
      'この間がたまらない',
      '猫がラジオの上から動きません',
      'レポートが一行も進まない',
      'このコーナー待ってました'
    ],
    replies: ['わかります', '同じく！', '仲間がいた'],
    later: ['通勤電車で追っかけ中。笑いをこらえるのが大変', '朝ごはんを食べながら聴いてます'],
    poll: { text: '夜食といえば？', options: ['ラーメン', 'おにぎり', 'がまんする'] },
    peaks: [
      {
        minute: 31,
        share: 0.2,
        emoji: 'laugh',
        lines: [
          '声出して笑った',
          '家族を起こしてしまった',
          'このメール天才では',
          'おなか痛い',
          'ふたりとも笑って読めてない',
          '今年いちばん笑った'
        ]
      },
      {
        minute: 96,
        share: 0.12,
        emoji: 'heart',
        lines: [
          'いい話だなあ',
          '実家に電話しよう',
          'この流れでこの曲はずるい',
          '今夜聴けてよかった'
        ]
      }
    ]
  }
}
