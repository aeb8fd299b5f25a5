#panel {
  position: absolute;
  top: 0;
  right: 0;
  z-index: 10000;
  max-height: 100%;
  overflow-y: auto;
  color: #0f172a;
  font: 13px/1.4 Inter-Regular, sans-serif;
}
#panel details[open] {
  box-sizing: border-box;
  width: min(100vw, 390px);
  padding: 0 16px 16px;
  background: #e2e8f0;
}
#panel summary {
  padding: 3px 8px;
  cursor: pointer;
  text-align: right;
}
#panel h2 {
  margin: 14px 0 6px;
  font: 14px Inter-SemiBold, sans-serif;
}
#panel fieldset,
#panel ul {
  margin: 0;
  padding: 0;
  border: 0;
  list-style: none;
}
#panel label,
#panel .widget p {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 8px 0;
}
#panel button,
#panel select {
  padding: 6px 10px;
  border: 1px solid #64748b;
  border-radius: 8px;
  background: #fff;
  font: inherit;
  cursor: pointer;
}
#panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
#panel .notification {
  display: grid;
  width: 100%;
  margin-bottom: 6px;
  text-align: left;
}
#panel .notification,
#panel output {
  white-space: pre-line;
}
#panel .widget {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 20px;
  background: #fff;
  font-size: 15px;
}
#panel .widget.small {
  display: grid;
  align-content: space-between;
  width: 130px;
  min-height: 130px;
}
#panel .level {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 14px;
}
#panel .level i {
  display: inline-block;
  width: 3px;
  margin-right: 2px;
  background: currentColor;
  opacity: 0.28;
}
#panel .level .filled {
  opacity: 1;
}

@media (min-width: 860px) {
  #panel {
    right: auto;
    left: calc(100% + 20px);
    width: max-content;
    border-radius: 16px;
  }
}
