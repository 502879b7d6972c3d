<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="../dev.css" />
    <title>Twolobe plugin host (development)</title>
  </head>
  <body class="dev">
    <nav>
      <button id="play">Play</button>
      <button id="ramp">Play a Side ramp</button>
      <a href="../">Back to the app</a>
    </nav>
    <p>
      Stereo goes through Encode, an echo on the side alone, and Decode. Drag a slot’s corner to
      resize it.
    </p>
    <main class="slots">
      <section>
        <h2>1. Encode</h2>
        <div id="encode" class="slot" style="width: 520px; height: 240px"></div>
        <h2>2. Effect</h2>
        <label
          >Side echo <input id="echo" type="range" min="0" max="0.7" step="0.01" value="0.4"
        /></label>
      </section>
      <section>
        <h2>3. Decode</h2>
        <div id="decode" class="slot" style="width: 620px; height: 520px"></div>
      </section>
    </main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
