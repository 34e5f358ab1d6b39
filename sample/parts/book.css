@page {
  size: 140mm 210mm;
  margin: 0;
}
section {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 140mm;
  height: 210mm;
  padding: 22mm 15mm 20mm;
  overflow: hidden;
  break-after: page;
  color: #1b1b1b;
  font-size: 17.5pt;
  line-height: 1.8;
}
header,
footer {
  position: absolute;
  inset-inline: 15mm;
  color: #555;
  font-size: 11pt;
}
header {
  top: 9mm;
  display: flex;
  justify-content: space-between;
  border-bottom: 0.5pt solid var(--gold);
}
footer {
  bottom: 9mm;
  text-align: center;
  font-size: 13pt;
}
h1,
h2 {
  color: var(--ink);
  text-align: center;
}
h2 {
  margin-bottom: 4mm;
  font-size: 24pt;
}
p {
  margin-bottom: 2.5mm;
  text-align: justify;
  text-indent: 6mm;
}
aside {
  margin-top: auto;
  padding: 2.5mm 5mm;
  border-inline-start: 2.5pt solid var(--gold);
  background: #f8f4e8;
  color: var(--ink);
  font-size: 15pt;
}

.centred {
  align-items: center;
  justify-content: center;
  gap: 5mm;
}
.centred p {
  text-align: center;
  text-indent: 0;
}
.centred h1 {
  font-size: 32pt;
  line-height: 1.6;
}
.centred::before {
  content: '';
  position: absolute;
  inset: 8mm;
  border: 3.5pt double var(--gold);
}
.cover {
  background: var(--ink);
  color: #f5ecd4;
}
.cover h1 {
  color: inherit;
  font-size: 42pt;
}
.cover footer {
  bottom: 15mm;
  color: #dcc48a;
}

.entry {
  display: flex;
  align-items: baseline;
  gap: 2mm;
  padding-inline-start: 6mm;
  font-size: 13pt;
  line-height: 1.55;
}
.entry.main {
  margin-top: 1.5mm;
  padding: 0;
  color: var(--ink);
  font-weight: 700;
}
.entry i {
  flex: 1;
  border-bottom: 0.5pt dotted #888;
}

.transcript {
  font-size: 15.5pt;
}
