<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tarn preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone a multiline input grows with its text, and no input has a focus ring. */
      #root textarea {
        field-sizing: content;
      }
      #root :is(input, textarea) {
        outline: none;
      }
      /* Tailwind's browser reset would override placeholderTextColor. */
      #root ::placeholder,
      #root :placeholder-shown {
        color: var(--placeholderTextColor);
      }
      #root * {
        scrollbar-width: none;
      }
      aside {
        display: none;
      }

      @media (min-width: 800px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 48px;
          background: #c9d6d6;
        }
        body #root {
          flex: none;
          width: 390px;
          height: min(844px, 100vh - 48px);
          overflow: hidden;
          border-radius: 32px;
          box-shadow: 0 0 0 8px #12343b;
        }
        aside {
          display: grid;
          gap: 12px;
          width: 280px;
          color: #12343b;
          font:
            15px/1.6 system-ui,
            sans-serif;
        }
        aside a {
          font-weight: 600;
          text-decoration: underline;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside>
      <p><strong>Tarn preview.</strong> The database in this browser is not encrypted, so write nothing private here.</p>
      <ul>
        <li><a href="?">No scenario</a>: kept across reloads</li>
        <li><a href="?scenario=empty">empty</a></li>
        <li><a href="?scenario=demo">demo</a>: about a year</li>
        <li><a href="?scenario=locked">locked</a>: PIN 1234</li>
        <li><a href="?scenario=large">large</a>: ten years</li>
        <li><a href="?scenario=write-failure">write-failure</a></li>
        <li><a href="?scenario=read-failure">read-failure</a></li>
        <li><a href="?scenario=erase-failure">erase-failure</a></li>
        <li><a href="?scenario=crash">crash</a>: open Settings</li>
        <li><a href="?scenario=missing-key">missing-key</a></li>
        <li><a href="?scenario=open-failure">open-failure</a></li>
        <li><a href="?scenario=newer-version">newer-version</a></li>
        <li><a href="?scenario=no-encryption">no-encryption</a></li>
      </ul>
      <p>A scenario runs in memory. Add <code>&amp;locale=lt</code> or <code>&amp;fontScale=2</code> to the address.</p>
    </aside>
  </body>
</html>
