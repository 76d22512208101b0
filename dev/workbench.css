.workbench,
.phone {
  display: flex;
  flex: 1;
  min-height: 0;
  min-width: 0;
}
.phone {
  position: relative;
  flex-direction: column;
  overflow: clip;
  color-scheme: light dark;
}
.phone * {
  scrollbar-width: none;
}
.workbench.wide {
  justify-content: safe center;
  align-items: center;
  gap: 32px;
  padding: 16px;
  overflow-x: auto;
  background: #26282e;
}
.wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border-radius: 28px;
  box-shadow: 0 0 0 8px #0b0b0d;
}
.panel {
  flex: 0 1 640px;
  min-width: 300px;
  max-height: 100%;
  overflow-y: auto;
  color: #f0f0f4;
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.panel h1 {
  margin: 0 0 12px;
  font-size: 20px;
}
.panel .sections {
  columns: 290px;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 12px;
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #4a4d57;
  border-radius: 10px;
  break-inside: avoid;
}
.panel legend {
  font-weight: 600;
}
.panel .line {
  display: grid;
  grid-template-columns: 84px minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
  width: 100%;
}
.panel output {
  min-width: 48px;
  text-align: right;
}
.panel p {
  width: 100%;
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
