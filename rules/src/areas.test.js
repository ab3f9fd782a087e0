import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { exactPlaceIn } from './areas.js'

const list = text => text.trim().split(/\s*[|\n]\s*/)
const misread = (kind, text) => list(text).filter(area => exactPlaceIn(area) !== kind)

describe('the area of a meetup', () => {
  it('can be any real town or district, numbers and street words included', () => {
    const places = `
      Leeds | St Albans | St. Louis, MO | St.Paul/Minneapolis | Washington, D.C. | Portland, ME
      Street, Somerset | Chester-le-Street | Old Street, London | Brick Lane | Earl's Court
      Westward Ho! | Sault Ste. Marie | Federal Way, WA | Box, Wiltshire | Flat Rock, NC
      Sevenoaks | Seven Sisters | 7 Sisters | Nine Elms | Six Mile Bottom | One Tree Hill
      Twentynine Palms | 29 Palms, CA | 100 Mile House | 1000 Oaks | Ninety Six | Three Rivers
      Lower 9th Ward, New Orleans | 5th Avenue area | Dublin 2, Ireland | Paris 11e | London SE1
      Zone 1 London | Tokyo 23 wards | Times Square | Leeds/Bradford | Leeds.UK | Shinjuku 3-chome
      Gran Via, Madrid | Alexanderplatz | Perth, WA | Praha 1 | District 1, Ho Chi Minh City
      東京 | 津 | 東京23区 | 東京都２３区内 | 渋谷区 | 大阪市北区 | 八王子市 | 四日市市 | 三ノ宮
      麻布十番 | 六本木 | 十三 | 九十九里町 | 三軒茶屋 | 二子玉川 | 仙台市青葉区一番町 | 四万十市
      新宿三丁目 | 銀座4丁目 | 天神橋筋六丁目 | 札幌市北区北24条 | 京都市上京区 | 四条河原町
      八丁堀 | 西入間 | 一の宮 | 千里ニュータウン | 横浜みなとみらい21 | 国道16号沿い | 札幌 大通`
    assert.deepEqual(misread(null, places), [])
  })

  it('cannot be a street address as people in Britain and the US write one', () => {
    const addresses = `
      221B Baker Street | 10 downing st | 10, Downing Street, London | Ten Downing Street
      The Crown, 12 High St | Leeds 14 Call Lane | 5 Briggate, Leeds | 12 The Headrow | 12-14 Mill Rd
      Flat 3, Rose Court | No. 7 Kirkgate | Baker Street 221b | １２ Ｈｉｇｈ Ｓｔｒｅｅｔ
      1600 Pennsylvania Ave NW | 350 5th Ave | 123 N. Main St., Springfield | NYC 1515 Broadway
      Joe's at 7 Carmine | Apt 4B Brooklyn | Suite #200, Austin | PO Box 42 | Hauptstraße 5
      Hauptstr. 5 | Kastanienallee 12 | Calle Mayor 5, Madrid | Calle de Alcalá, 42 | Via Roma 12`
    assert.deepEqual(misread('address', addresses), [])
  })

  it('cannot be a street address as people in Japan write one', () => {
    const addresses = `
      渋谷区神南2-2-1 | 渋谷区神南２－２－１ | 神南2ー2ー1 | 神南2−2 | 神南２の２の１ | 神南二ノ二ノ一
      神南2丁目2番1号 | 神南二丁目二番一号 | 神南2丁目2 | 銀座四丁目５ | 一番町5番地 | 大手町1番
      軽井沢町長倉2148 | 2-2-1 Jinnan, Shibuya | 2 Chome-2-1 Jinnan | 札幌市中央区南3条西4丁目
      中京区寺町通御池上る | 烏丸通三条西入ル | 渋谷 山田ビル3F | 山田ビル３階 | コーポ山田201号室`
    assert.deepEqual(misread('address', addresses), [])
  })

  it('cannot be a postcode', () => {
    const postcodes = `
      〒150-8001 | 150-8001 | １５０ー８００１ | 1508001 | 150 8001 渋谷 | SW1A 1AA | sw1a1aa | LS1
      Leeds LS1 6PU | M1 1AE | 90210 | Brooklyn, NY 11211 | 10001-1234 | M5V 3L9 | 902\u200b10
      Sydney NSW 2000 | 2000`
    assert.deepEqual(misread('postcode', postcodes), [])
  })

  it('cannot be a map link or coordinates', () => {
    const links = `
      https://maps.app.goo.gl/AbC | maps.app.goo.gl/AbC | goo.gl/maps/x | google.co.uk/maps
      maps.apple.com/?q=pub | maps.apple/p/x | www.openstreetmap.org | osm.org/go/x | yahoo.jp/AbC
      渋谷 ｈｔｔｐｓ：／／ｇｏｏ．ｇｌ | g.page/pub | ///filled.count.soap | filled.count.soap
      35.6595, 139.7005 | 51°30'26"N | geo:51,0 | MP52+R6 Shibuya | 北緯35度39分 | 53.8, -1.55`
    assert.deepEqual(misread('link', links), [])
  })
})
