kind: privacy
version: 1
body: |
  This policy says what Kotsu stores about you and who can see it. If you are a child, read it with a parent or carer.

  ## Who looks after your information

  Your club or school is responsible for it. It is kept on the Kotsu server that they use, and only to help you learn gymnastics. Kotsu has no adverts or trackers, and it does not sell your information.

  ## Your account

  Kotsu stores your name, login ID, role and groups, when your account was made, which terms you agreed to and when, your notification settings, and about when each of your sign-ins was last used. Your password is stored in a scrambled form that cannot be read back. Kotsu does not ask for your e-mail address, birthday or home address.

  ## Your practice

  Kotsu stores your records with their dates, text, sound clips, videos and ratings. It also stores your goals, quiz answers and scores, ticked movements, skill progress and points, your comments and cheers, your coaches’ ratings and advice, and your notifications.

  ## How you feel

  If you fill in the condition check, Kotsu stores how tired you are, how much pain you have, how keen you feel, and your notes. This is information about your health. You can always skip it.

  ## Who can see it

  The coaches of your groups can see your login ID, all your records with their comments and advice, and your condition checks, goals, quiz scores, ticked movements, progress and points. A new coach also sees what you saved before they became your coach. A coach can give you a new password, and can save a report outside Kotsu with your name, login ID, written notes, ratings, advice and progress.

  Other learners see a record only if you choose “My group”. Everyone in the groups you share it with, including anyone who joins later, then sees your name and the whole record: its text, clips, your own rating and its comments. They never see your coach’s rating or advice, your points, your goals or your condition checks. When you leave a group, its members stop seeing your records there.

  When you comment or cheer, everyone who can see that record sees your name and what you wrote. That can include the other groups of the person who made it. Your comments stay when you leave a group.

  Your club’s admins can see and change your name, login ID, role and groups, and give you a new password. They choose your coaches and can choose themselves. An admin who is your coach can save a copy of everything Kotsu stores about you. The people who run the server can reach what is stored on it in order to keep it working. Other clubs and schools see nothing of yours.

  ## Camera and microphone

  Kotsu uses them only while you make a clip, and asks first. You can say no and type instead. Any location saved inside a clip is removed once the whole clip has reached the server.

  ## On this device

  Kotsu keeps a copy of your recent information on this device, so that it works without Wi-Fi. Signing out removes that copy. Drafts and anything not yet sent stay on the device until you sign in again, and other accounts cannot open them. The device also remembers the club code.

  ## Server logs

  The server notes the time and kind of each request, the ID number of what it asked for, and the network address it came from, to help fix faults. These notes never hold your password or what you wrote.

  ## How long it is kept

  You can delete your records, and your comments on any record you can still see. Deleting a record also deletes its clips, comments and advice, but your points history still shows the points it earned and lost. A clip that never becomes part of a record is deleted from the server after about two weeks.

  Everything else is kept until your club or school erases your account. Copies may stay in backups until your club or school replaces them. Kotsu cannot delete a report or a copy that someone has saved outside it.

  ## Your choices

  You, or your parent or carer, can ask your club or school for a copy of your information, to correct it, or to erase it. If this policy changes, Kotsu asks you to read and agree again.
