kind: terms
version: 1
body: |
  These are the rules for using Kotsu. If you are a child, read them with a parent, a carer or your coach.

  ## Who provides Kotsu

  Your club or school gives you Kotsu and decides who has an account. You cannot sign up on your own. Kotsu sells nothing and shows no adverts.

  ## Stay safe

  Gymnastics can hurt you if it is done in the wrong way or the wrong place. Practise only where and when your coach says you may, with the right mats. Never try a skill marked “With your coach” on your own.

  If something hurts, stop and tell a coach in person straight away. Your coach may not see what you put in Kotsu until much later.

  ## The videos and tips

  The model videos are animations. The videos, tips and quizzes were made by an AI model, and no gymnastics expert has checked them yet. They do not replace a coach or a doctor. If your coach tells you something different, follow your coach.

  ## Your account

  Keep your password secret and use only your own account. On a shared tablet, sign out when you finish. If you think someone knows your password, change it in Settings or ask your coach for a new one.

  ## Be kind

  Write comments that help and encourage. Do not post anything rude, hurtful or untrue. Film or record other people only if they and your coach agree, and never in a changing room. Do not copy a friend’s record or show it to people outside your group.

  ## Your records

  What you write, say and film stays yours. You allow your club or school to store it and show it to the people named in the privacy policy. You can edit or delete your records at any time.

  ## Points

  Points are for fun and are not worth money. The points for a record, comment or cheer are taken back if it is deleted, and the points for a goal if you reopen or drop it.

  ## If the rules are broken

  You can remove any comment on your own records. A coach can remove a comment, hide a record from the group, or take a learner out of the group. Your club or school can switch off or erase an account.

  ## When Kotsu is not working

  Kotsu may sometimes be unavailable. A record that has not been sent yet is only on the device where you made it. It is lost if the app is removed from that device.

  ## Changes and questions

  If these terms change, Kotsu asks you to read and agree again. If you do not agree, you are signed out. Ask your club or school if you have a question.
