@font-face {
  font-family: DMSans-Regular;
  src: url('../../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Medium;
  src: url('../../assets/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('../../assets/fonts/DMSans-Bold.ttf');
}
/* A phone falls back to a bold system font for these scripts; a browser does not. */
@font-face {
  font-family: DMSans-Bold;
  src: local('Noto Sans Devanagari Bold');
  unicode-range: U+900-97F;
}
@font-face {
  font-family: DMSans-Bold;
  src: local('Noto Sans CJK JP Bold');
  unicode-range: U+3000-9FFF;
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

#notifications {
  position: fixed;
  top: 8px;
  left: 50%;
  width: min(400px, 100% - 16px);
  transform: translateX(-50%);
  display: grid;
  gap: 6px;
  font:
    14px DMSans-Regular,
    sans-serif;
}
#notifications article {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  padding: 4px 8px;
  border-radius: 16px;
  background: #2f3430;
  box-shadow: 0 4px 20px #0006;
}
#notifications button {
  min-height: 44px;
  padding: 4px 8px;
  border: 0;
  background: none;
  color: #b5d6b9;
  font: inherit;
  cursor: pointer;
}
#notifications button:first-child {
  width: 100%;
  color: #fff;
  text-align: left;
  white-space: pre-line;
}
