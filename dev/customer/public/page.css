body {
  max-width: 1100px;
  margin: 0 auto;
  padding: 16px;
  background: #f7f8f5;
  color: #161a12;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
h1,
h2 {
  margin: 0 0 12px;
}
header,
section,
details {
  padding: 20px;
  border: 1px solid #e4e9dc;
  border-radius: 16px;
  background: #fff;
}
header {
  background: #4f6739;
  color: #fff;
}
header form,
main,
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}
details {
  margin-top: 16px;
}
summary {
  cursor: pointer;
}
.columns {
  margin-top: 16px;
}
dt {
  color: #5f6858;
  font-size: 13px;
}
dd {
  margin: 0 0 8px;
  font-family: monospace;
  overflow-wrap: anywhere;
  user-select: all;
}
form,
label {
  display: grid;
  gap: 8px;
}
label.checkbox {
  display: flex;
}
input,
select,
textarea,
button {
  min-width: 0;
  padding: 10px;
  border: 1px solid #e4e9dc;
  border-radius: 12px;
  font: inherit;
}
button {
  background: #4f6739;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
#status {
  min-height: 1.4em;
  padding: 0 20px;
}
ul {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  padding: 0;
  list-style: none;
}
ul:empty::before {
  color: #5f6858;
  content: attr(data-empty);
}
li {
  padding: 10px 14px;
  border-radius: 12px;
  background: #eff4e7;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
li strong {
  display: block;
  font-size: 13px;
}
