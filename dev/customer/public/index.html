<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tresen customer page</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <h1>Be a customer</h1>
      <form id="customer">
        <label
          >Shop
          <select id="shop">
            <option value="demo">Nordlicht Shoes</option>
            <option value="spare">Spare accounts</option>
          </select></label
        >
        <label>Name <input name="name" value="Robin Sommer" /></label>
        <label>Number <input name="number" type="tel" value="+49 151 00000099" /></label>
        <label>E-mail address <input name="email" type="email" value="robin@example.test" /></label>
      </form>
    </header>
    <p id="status" role="status"></p>
    <main>
      <section aria-label="WhatsApp">
        <h2>WhatsApp</h2>
        <form action="/whatsapp">
          <label>Message <textarea name="text" rows="3"></textarea></label>
          <label>File <input name="file" type="file" /></label>
          <button>Send WhatsApp message</button>
        </form>
        <ul id="whatsapp" data-empty="The shop's replies appear here."></ul>
      </section>
      <section aria-label="E-mail">
        <h2>E-mail</h2>
        <form action="/email">
          <label>Subject <input name="subject" value="Question about my order" /></label>
          <label>Message <textarea name="text" rows="3"></textarea></label>
          <label>File <input name="file" type="file" /></label>
          <button>Send e-mail</button>
        </form>
        <ul id="email" data-empty="The shop's replies appear here."></ul>
      </section>
      <section aria-label="Phone">
        <h2>Phone</h2>
        <form action="/calls">
          <label class="checkbox"
            ><input name="isWithheld" type="checkbox" /> Withhold my number</label
          >
          <button>Call the shop</button>
        </form>
        <ul id="calls" data-empty="Calls to and from the shop appear here."></ul>
      </section>
    </main>
    <details>
      <summary>Spare provider accounts for trying Channel Setup in a new workspace</summary>
      <div class="columns">
        <div>
          <h2>WhatsApp</h2>
          <dl id="spare-whatsapp"></dl>
          <form action="/verify-webhook">
            <label>Callback URL <input name="callbackUrl" /></label>
            <label>Verify token <input name="verifyToken" /></label>
            <button>Verify and save, as in Meta's dashboard</button>
          </form>
        </div>
        <div>
          <h2>E-mail</h2>
          <dl id="spare-email"></dl>
        </div>
        <div>
          <h2>Phone</h2>
          <dl id="spare-phone"></dl>
          <form action="/assign-number"><button>Assign the number, as the operator</button></form>
        </div>
      </div>
    </details>
  </body>
</html>
