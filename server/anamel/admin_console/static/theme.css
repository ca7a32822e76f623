/* The fonts and colour roles of the app's src/theme. */
@font-face {
  font-family: 'Baloo Bhaijaan 2';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/BalooBhaijaan2_700Bold.ttf');
}
@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/IBMPlexSansArabic_400Regular.ttf');
}
@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/IBMPlexSansArabic_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#ffffff, #1a1b1d);
  --card: light-dark(#ffffff, #2d2e30);
  --inset: light-dark(#f4f5f7, #404040);
  --border: light-dark(#e6e8ec, #404040);
  --input-border: #8a8c90;
  --text: light-dark(#18191b, #fbfbfb);
  --secondary-text: light-dark(#4b4c4f, #e6e8ec);
  --placeholder: light-dark(#6d6d6d, #a6a6a6);
  --brand: light-dark(#0063af, #36a9e0);
  --brand-tint: light-dark(#dceefb, #042f44);
  --brand-surface: light-dark(#f3fbff, #13262f);
  --on-brand: light-dark(#ffffff, #18191b);
  --accent: light-dark(#b8430a, #ffb652);
  --accent-surface: light-dark(#fff4e8, #3e2d20);
  --danger: light-dark(#a30000, #ffdde1);
  --danger-tint: light-dark(#ffeef0, #4a191b);
  --success: light-dark(#045e45, #c7ebd1);
  --success-tint: light-dark(#c7ebd1, #045e45);
  --primary: linear-gradient(90deg, #f39224, #ffb652);
  --on-primary: #18191b;
  --video: #0f1011;
  --backdrop: rgb(0 0 0 / 45%);
  --heading-font: 'Baloo Bhaijaan 2', sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    16px/1.5 'IBM Plex Sans Arabic',
    sans-serif;
}
h1,
h2 {
  color: var(--brand);
  font-family: var(--heading-font);
  overflow-wrap: anywhere;
}
h1 {
  font-size: 30px;
}
h2 {
  font-size: 20px;
}
a {
  color: var(--brand);
}
small,
figcaption,
.secondary {
  color: var(--secondary-text);
}
small,
figcaption {
  font-size: 14px;
}
code {
  font-size: 13px;
  overflow-wrap: anywhere;
}
:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}
