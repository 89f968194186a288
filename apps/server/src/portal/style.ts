// The values of LOOK.md, for a page that runs no script.
export const FONT_FILES = {
  'serif.ttf': '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
  'sans.ttf': '@expo-google-fonts/instrument-sans/400Regular/InstrumentSans_400Regular.ttf',
  'strong.ttf': '@expo-google-fonts/instrument-sans/600SemiBold/InstrumentSans_600SemiBold.ttf',
};

export const STYLE = `
@font-face { font-family: Heading; src: url(/portal/fonts/serif.ttf); font-display: swap }
@font-face { font-family: Body; src: url(/portal/fonts/sans.ttf); font-display: swap }
@font-face { font-family: Body; src: url(/portal/fonts/strong.ttf); font-weight: 600; font-display: swap }
:root { --page: #F5F5FA; --card: #FFFFFF; --text: #1A1A1E; --grey: #636368; --good: #17704A; --bad: #BE2B2B; --info: #1F62B8; --rule: #63636830 }
@media screen and (prefers-color-scheme: dark) {
  :root { color-scheme: dark; --page: #0A0A0C; --card: #1E1E26; --text: #F0ECE4; --grey: #9C98A6; --good: #7DD3A8; --bad: #F27878; --info: #5D9CEC; --rule: #9C98A630 }
}
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0 }
body { background: var(--page); color: var(--text); font: 1rem/1.45 Body, system-ui, sans-serif; overflow-wrap: anywhere }
main { display: grid; gap: 16px; max-width: 720px; margin: auto; padding: 24px 16px 40px }
h1, h2 { font: 400 2rem/1.2 Heading, Georgia, serif }
h2 { font-size: 1.25rem }
section, form, fieldset, ul { display: grid; gap: 12px; list-style: none; border: 0 }
section { background: var(--card); border-radius: 20px; padding: 20px }
a { color: var(--good) }
small, dt, legend { display: block; color: var(--grey); font-size: .875rem }
dl { display: grid; grid-template-columns: 1fr 1fr; gap: 16px }
li + li { border-top: 1px solid var(--rule); padding-top: 12px }
ins { color: var(--text); font-weight: 600; text-decoration: none }
nav, .actions, .buyer { display: flex; align-items: center; gap: 12px }
nav small, .actions a { flex: 1 }
nav a, .back, .files a { display: inline-block; padding: 11px 0; font-weight: 600 }
.files { gap: 0 } .files li { align-items: center; padding: 0 }
.actions { flex-wrap: wrap; margin-top: 16px; max-width: 400px } .actions a { min-width: fit-content }
.buyer { margin-bottom: 8px; font-size: 1.125rem; font-weight: 600 }
.buyer span { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%; background: #7DD3A8; color: #0A0A0C }
.typed { white-space: pre-line } .wide { grid-column: 1 / -1 }
.notice { gap: 2px; padding: 14px 20px; background: color-mix(in srgb, currentColor 9%, var(--card)) }
.notice h2 { font: inherit; font-weight: 600 } .notice p { color: var(--text) }
.steps::after { content: ''; flex: 100%; height: 8px; margin: 10px -4px 6px 0; background: linear-gradient(90deg, #7DD3A8 var(--done), var(--rule) 0); mask: linear-gradient(90deg, #000 calc(100% - 4px), #0000 0) 0 / 25% }
.received { --done: 25% } .approved { --done: 50% } .scheduled { --done: 75% } .paid { --done: 100% }
.pair { display: flex; flex-wrap: wrap; gap: 0 16px; break-inside: avoid }
.pair > :first-child { flex: 1 1 7.5rem }
.pair > :last-child { margin-left: auto; text-align: right; font-variant-numeric: tabular-nums }
.total { border-top: 1px solid var(--rule); padding-top: 12px; font-size: 1.125rem; font-weight: 600 }
label { display: grid; gap: 6px; align-items: center } legend { padding: 8px 0 }
input, textarea, button, .button { width: 100%; min-height: 52px; padding: 13px 16px; font: inherit }
input, textarea { border: 1px solid var(--grey); border-radius: 20px; background: none; color: inherit }
.pair input { width: 112px } [aria-invalid] { border-color: var(--bad) }
button, .button { border: 1px solid transparent; border-radius: 26px; background: #7DD3A8; color: #0A0A0C; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
.plain { border-color: var(--grey); background: none; color: var(--text) }
::file-selector-button { margin-right: 12px; padding: 0; border: 0; background: none; color: var(--good); font: inherit; font-weight: 600 }
:is(button, .button, summary):active { opacity: .7 }
summary { padding: 11px 0; color: var(--grey); cursor: pointer } details form { padding-bottom: 12px }
.grey { color: var(--grey) } .good { color: var(--good) } .bad { color: var(--bad) } .info { color: var(--info) }
@media screen and (max-width: 360px) { dl { grid-template-columns: 1fr } }
@page { margin: 18mm }
@media print {
  body { background: none; font-size: 10pt }
  main { display: block; max-width: none; padding: 0 }
  section, .notice { margin-top: 12px; padding: 12px 0 0; border-top: 1px solid var(--rule); border-radius: 0; background: none }
  ul { gap: 4px } li + li { padding-top: 4px } small, dt { font-size: 9pt }
  h2 { break-after: avoid } footer { margin-top: 24px }
  .screen, .buyer span, nav a, .steps::after { display: none }
}`;
