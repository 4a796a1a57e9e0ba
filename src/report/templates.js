// Mustache escapes `{{value}}`. `{{{value}}}` is not escaped, so it never holds a user's text.
// `<bdi>` keeps right-to-left text from reordering the numbers beside it.

const header = `
<header>
  <div>
    <h1>Hair progress report</h1>
    <p>{{scope}}</p>
  </div>
  <div class="brand">
    <svg viewBox="{{logo.viewBox}}">
      {{#logo.angles}}<path d="{{logo.strandPath}}" transform="rotate({{.}})"/>{{/logo.angles}}
    </svg>
    Whorl
  </div>
</header>`;

const zoneColumn = `
<div class="zone">
  <h3><span class="{{zone}}">{{label}}</span> <small>{{zoneChange}}</small></h3>
  {{#photos}}
  <figure>
    {{#base64}}<img class="photo {{#isImported}}imported{{/isImported}}" alt="" src="data:image/jpeg;base64,{{{base64}}}">{{/base64}}
    {{^base64}}<div class="photo placeholder">Photo not found</div>{{/base64}}
    <figcaption><b>{{date}}</b> <span>{{detail}}{{#caveat}}, {{.}}{{/caveat}}</span></figcaption>
  </figure>
  {{/photos}}
  {{^photos}}<div class="photo placeholder">No photo in this period</div>{{/photos}}
</div>`;

const chartSection = `
<h2>
  Scores over time
  <small class="legend">
    {{#series}}<b class="{{zone}}">● {{label}}</b>{{/series}}
    {{#hasBand}}<span>Band: usual variation</span>{{/hasBand}}
    {{#hasExcludedScan}}<span>○ Left out</span>{{/hasExcludedScan}}
  </small>
</h2>
<svg class="chart" width="{{width}}" height="{{height}}">
  {{#scoreTicks}}
  <line class="grid" x1="{{plot.left}}" x2="{{plot.right}}" y1="{{y}}" y2="{{y}}"/>
  <text x="{{plot.left}}" y="{{y}}" dx="-8" dy="4" text-anchor="end">{{score}}</text>
  {{/scoreTicks}}
  {{#dateTicks}}<text x="{{x}}" y="{{plot.bottom}}" dy="18" text-anchor="middle">{{text}}</text>{{/dateTicks}}
  {{#markers}}
  <path class="marker" d="{{linePath}}"/>
  <circle cx="{{x}}" cy="{{y}}" r="{{radius}}"/>
  <text x="{{x}}" y="{{y}}" dy="4" text-anchor="middle">{{number}}</text>
  {{/markers}}
  {{#series}}
  <g class="{{zone}}">
    <path class="band" d="{{bandPath}}"/>
    <path class="line" d="{{linePath}}"/>
    <path class="dots" d="{{includedDotPath}}"/>
    <path class="excluded-dots" d="{{excludedDotPath}}"/>
  </g>
  {{/series}}
  {{#scoreLabels}}<text class="score {{zone}}" x="{{x}}" y="{{y}}" dy="4">{{score}}</text>{{/scoreLabels}}
</svg>
<div class="marker-key">
  {{#markerKey}}<p><b>{{number}}</b> {{label}} <bdi>{{name}}</bdi></p>{{/markerKey}}
  {{#unlistedEventCount}}<p>and {{.}} more, not listed here</p>{{/unlistedEventCount}}
</div>`;

const treatmentSection = `
<h2>Treatments <small>{{notice}}</small></h2>
{{#rows.length}}
<table>
  <tr><th class="name">Treatment</th><th class="dates">Dates</th><th>Adherence</th></tr>
  {{#rows}}
  <tr>
    <td><b><bdi>{{name}}</bdi></b><p>{{kind}} · {{#doseNote}}<bdi>{{.}}</bdi> · {{/doseNote}}{{schedule}}</p></td>
    <td><b>{{dates}}</b><p>{{pauses}}</p></td>
    <td><b>{{adherence}}</b><p>{{adherencePeriod}}</p></td>
  </tr>
  {{/rows}}
</table>
{{/rows.length}}
{{^rows}}<p class="empty">No treatments were recorded in this period.</p>{{/rows}}`;

const noteSection = `
<h2>Notes <small>{{notice}}</small></h2>
<table>
  {{#rows}}<tr><td class="note-date"><b>{{date}}</b></td><td><p class="note" dir="auto">{{note}}</p></td></tr>{{/rows}}
</table>
{{^rows}}<p class="empty">No notes were written in this period.</p>{{/rows}}`;

export const REPORT_PARTIALS = {
  header,
  zoneColumn,
  chartSection,
  treatmentSection,
  noteSection,
};

export const REPORT_TEMPLATE = `<!DOCTYPE html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <title>Hair progress report</title>
  <style>{{{styles}}}</style>
</head>
<body>
  <section class="page">
    {{> header}}
    <div class="answer">
      <h4>{{answer.period}}</h4>
      <h2>{{answer.headline}} <small>{{answer.dateSpan}}</small></h2>
      <p>{{answer.sentence}}</p>
    </div>
    <div class="zones">{{#zones}}{{> zoneColumn}}{{/zones}}</div>
    {{#chart}}{{> chartSection}}{{/chart}}
    <footer><p>{{disclaimer}}</p><b>1 of 2</b></footer>
  </section>
  <section class="page">
    {{> header}}
    {{#treatments}}{{> treatmentSection}}{{/treatments}}
    {{#notes}}{{> noteSection}}{{/notes}}
    <h2>Method</h2>
    <div class="method">{{#method}}<p><b>{{term}}.</b> {{text}}</p>{{/method}}</div>
    <footer><p>{{disclaimer}}</p><b>2 of 2</b></footer>
  </section>
</body>
</html>`;
