<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Autoriser Paraphe – simulateur</title>
    <style>
      :root {
        color-scheme: light dark;
        --page: #f5f6f8;
        --surface: #ffffff;
        --border: #d3d7de;
        --text: #15181e;
        --muted: #4b5261;
        --accent: #0b5d46;
        --accent-tint: #dcf2ea;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #101216;
          --surface: #1b1e25;
          --border: #383d49;
          --text: #f3f4f6;
          --muted: #b3b9c6;
          --accent: #7fe0bf;
          --accent-tint: #15352b;
        }
      }
      * {
        box-sizing: border-box;
      }
      body {
        max-width: 30rem;
        margin: 0 auto;
        padding: 1.5rem 1rem 2rem;
        background: var(--page);
        color: var(--text);
        font:
          1rem/1.4 system-ui,
          sans-serif;
      }
      h1 {
        margin: 0.5rem 0;
        font-size: 1.6rem;
        line-height: 1.2;
      }
      p,
      small {
        margin: 0;
        color: var(--muted);
      }
      .service {
        color: var(--accent);
        font-size: 0.875rem;
        font-weight: 700;
      }
      form {
        display: grid;
        gap: 0.625rem;
        margin-top: 1.25rem;
      }
      button {
        display: flex;
        align-items: center;
        gap: 0.875rem;
        min-height: 4.25rem;
        padding: 0.625rem 1rem;
        border: 1px solid var(--border);
        border-radius: 0.875rem;
        background: var(--surface);
        color: inherit;
        font: inherit;
        text-align: left;
        overflow-wrap: anywhere;
        cursor: pointer;
      }
      button:hover,
      button:active {
        border-color: var(--accent);
      }
      button small {
        display: block;
      }
      .initials {
        display: grid;
        flex: none;
        place-items: center;
        width: 2.75rem;
        height: 2.75rem;
        border-radius: 50%;
        background: var(--accent-tint);
        color: var(--accent);
        font-weight: 700;
      }
      .deny {
        justify-content: center;
        min-height: 3.5rem;
        margin-top: 0.5rem;
        background: none;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <main>
      <p class="service">
        Simulateur Trackdéchets · {{ "Bac à sable" if environment == "sandbox" else "Production" }}
      </p>
      <h1>Autoriser Paraphe</h1>
      <p>Choisissez un compte. Les personnes et les entreprises sont toutes fictives.</p>
      <form method="post">
        {% for account in accounts %}
        <button name="email" value="{{ account.email }}">
          <span class="initials" aria-hidden="true">{{ account.initials }}</span>
          <span>
            <strong>{{ account.name }}</strong>
            {% for membership in account.memberships %}
            <small>{{ membership }}</small>
            {% else %}
            <small>Aucun établissement</small>
            {% endfor %}
          </span>
        </button>
        {% endfor %}
        <button class="deny" name="cancel" value="1">Refuser</button>
      </form>
    </main>
  </body>
</html>
