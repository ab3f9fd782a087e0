const handles = {
  en: `nightbaker cab_42 lighthouse_kim early_commute platform_nine ward_seven moth_radio long_haul_lou
    tea_at_two owl_in_leeds dial_twiddler ferry_mechanic thesis_due quiet_carriage foxes_outside
    second_shift shortwave_sam attic_painter milk_round toast_crumbs star_counter dog_wont_sleep
    laundrette_jo pocket_aerial harbour_watch crossword_pip porch_light gritter_one`,
  ja: `ねむれない羊 夜勤のパン屋 終電のがし 豆電球 こたつ亀 湯たんぽ係 深夜の製図室 受験生の母
    月見うどん 港の灯台守 三畳ラジオ 雨どいの音 片耳イヤホン 朝刊くばり`
}

export const OPERATOR = { handle: 'night_desk', email: 'operator@example.com', role: 'operator' }

export const SAMPLE_LOGINS = [
  { handle: 'nightbaker', email: 'baker@example.com' },
  { handle: 'ねむれない羊', email: 'hitsuji@example.com' },
  OPERATOR
]

export const LISTENERS = Object.entries(handles).flatMap(([language, list]) =>
  list.split(/\s+/).map(handle => ({
    handle,
    language,
    ...SAMPLE_LOGINS.find(login => login.handle === handle)
  }))
)

export const NUISANCES = [{ handle: 'deals_4_you' }, { handle: 'heckler_99' }]
