/* Text is in rem and everything else in px, so that a larger text setting enlarges the text alone. */
@theme {
  --spacing: 4px;

  --radius-md: 6px;
  --radius-lg: 8px;
  --radius-xl: 12px;
  --radius-2xl: 16px;

  --container-page: 640px;

  --shadow-floating: 0 2px 6px #00000033;

  --font-body: 'Pretendard';
  --font-strong: 'PretendardStrong';
  --font-display: 'Jua';
}

/* A browser would show its serif until the fonts arrive. A phone takes one family, and Uniwind skips this block for it. */
@layer theme {
  @supports selector(div > div) {
    :root {
      --font-body: 'Pretendard', system-ui, sans-serif;
      --font-strong: 'PretendardStrong', system-ui, sans-serif;
      --font-display: 'Jua', ui-rounded, system-ui, sans-serif;
    }
  }
}
