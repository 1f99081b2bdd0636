kind: privacy
version: 1
body: |
  This policy says what Kotsu stores about you and who can see it. If you are a child, read it with a parent or carer.

  ## Who looks after your information

  Your club or school is responsible for it. It is kept on the Kotsu server that they use, and only to help you learn gymnastics. Kotsu has no adverts or trackers, and it does not sell your information.

  ## Your account

  Kotsu stores your name, login ID, role and groups, which terms you agreed to and when, and when each device you signed in on was last used. Your password is stored in a scrambled form that cannot be read back. Kotsu does not ask for your e-mail address, birthday or home address.

  ## Your practice

  Kotsu stores your records with their dates, text, sound clips, videos and ratings. It also stores your goals, quiz scores, ticked movements, skill progress and points, your comments and cheers, your coaches’ advice, and your notifications.

  ## How you feel

  If you fill in the condition check, Kotsu stores how tired you are, how much pain you have, how keen you feel, and your notes. This is information about your health. You can always skip it.

  ## Who can see it

  The coaches of your groups can see your records, condition checks, goals, quiz scores, progress and points.

  Other learners see a record only if you choose “My group”. They then see your name, the record and its comments. They never see your coach’s advice, your goals or your condition checks. When you leave a group, its members stop seeing your records.

  Your club’s admins can see your name, login ID and groups. The people who run the server can reach what is stored on it in order to keep it working. Other clubs and schools see nothing of yours.

  ## Camera and microphone

  Kotsu uses them only while you make a clip, and asks first. You can say no and type instead. Any location saved inside a clip is removed when the clip reaches the server.

  ## On this device

  Kotsu keeps a copy of your recent information on this device, so that it works without Wi-Fi. Signing out removes that copy. Drafts and anything not yet sent stay on the device until you sign in again, and other accounts cannot open them.

  ## Server logs

  The server notes the time and kind of each request and the network address it came from, to help fix faults. These notes never hold your password or what you wrote.

  ## How long it is kept

  Your information is kept until you delete it or your club or school erases your account. Deleting a record also deletes its clips, comments and advice. Copies may stay in backups until your club or school replaces them.

  ## Your choices

  You, or your parent or carer, can ask your club or school for a copy of your information, to correct it, or to erase it. If this policy changes, Kotsu asks you to read and agree again.
